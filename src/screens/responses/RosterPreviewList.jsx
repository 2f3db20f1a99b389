import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import TextLink from '../../components/TextLink';
import useDialog from '../../hooks/useDialog';
import {createStyles} from '../../theme';
import CardList from './CardList';
import NameRow from './NameRow';
import OptionSheet from './OptionSheet';
import {formatGroupHeading} from './waitingRows';

/**
 * The understood names by class, then the lines left out. Each of `groups` is
 * `{pastedClass, label, participants}`; a pasted class that the event lacks can
 * be changed through `onChooseClass(pastedClass, className)`.
 */
export default function RosterPreviewList({
  groups,
  skippedLines,
  eventClasses,
  header,
  onChooseClass,
}) {
  const styles = useStyles();
  const {t} = useTranslation('responses');
  const classSheet = useDialog();
  const hasClasses = eventClasses.length > 0;
  const isUnknown = className =>
    hasClasses && !eventClasses.includes(className);
  const unknownClasses = groups
    .map(group => group.label)
    .filter(className => className !== null && isUnknown(className));

  const groupItems = groups.flatMap((group, groupIndex) => [
    {
      id: `heading-${groupIndex}`,
      heading: formatGroupHeading(
        group,
        t(hasClasses ? 'noClass' : 'roster.names'),
      ),
      action: isUnknown(group.pastedClass) && (
        <TextLink
          label={t('import.chooseClass')}
          onPress={() => classSheet.open(group)}
          style={styles.action}
        />
      ),
    },
    ...group.participants.map((entry, index) => ({
      id: `entry-${groupIndex}-${index}`,
      name: entry.participantName,
    })),
  ]);
  const skippedItems = skippedLines.map((line, index) => ({
    ...line,
    id: `skipped-${index}`,
    type: 'skipped',
  }));
  const skippedHeading = {
    id: 'heading-skipped',
    heading: t('import.skipped', {count: skippedLines.length}),
  };

  const renderRow = ({type, name, text, lineNumber, reason}) =>
    type === 'skipped' ? (
      <ListRow
        color="textSecondary"
        title={text}
        subtitle={t(`import.reasons.${reason}`, {lineNumber})}
      />
    ) : (
      <NameRow name={name} />
    );

  return (
    <>
      <CardList
        items={
          skippedItems.length > 0
            ? [...groupItems, skippedHeading, ...skippedItems]
            : groupItems
        }
        renderRow={renderRow}
        header={
          <>
            {header}
            {unknownClasses.length > 0 && (
              <Notice
                message={t('import.unknownClasses', {
                  className: unknownClasses[0],
                  count: unknownClasses.length,
                })}
              />
            )}
          </>
        }
      />
      <OptionSheet
        isOpen={classSheet.isOpen}
        title={t('import.chooseClass')}
        options={eventClasses.map(label => ({label, value: label}))}
        value={classSheet.target?.label}
        onChange={value => onChooseClass(classSheet.target.pastedClass, value)}
        onClose={classSheet.close}
      />
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  action: {marginVertical: -spacing.md},
}));
