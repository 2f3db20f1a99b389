import TextLink from './TextLink';
import {createStyles} from '../theme';

/** A quiet action beside a title. Its touch target adds no height to the row. */
export default function TitleLink(linkProps) {
  return (
    <TextLink
      variant="secondary"
      color="textSecondary"
      align="right"
      style={useStyles().link}
      {...linkProps}
    />
  );
}

const useStyles = createStyles(({spacing}) => ({
  link: {marginVertical: -spacing.md},
}));
