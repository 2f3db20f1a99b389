import {Children, Fragment} from 'react';
import {createStyles} from '../theme';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with a divider between each two. */
export default function ListCard({children}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: {gap: 0, paddingVertical: 0},
}));
