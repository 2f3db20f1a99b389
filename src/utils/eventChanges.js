const FIELDS_BY_DETAIL = {
  kind: ['kind'],
  title: ['title'],
  date: ['date'],
  time: ['startTime', 'endTime', 'timeZone'],
  location: ['location'],
  terms: ['description'],
  transport: ['transportOptions'],
  questions: ['questions'],
};

/** Lists the details that differ between two versions of a PublicEvent. */
export function listChangedDetails(previousEvent, currentEvent) {
  const isChanged = field =>
    JSON.stringify(previousEvent[field]) !==
    JSON.stringify(currentEvent[field]);
  return Object.keys(FIELDS_BY_DETAIL).filter(detail =>
    FIELDS_BY_DETAIL[detail].some(isChanged),
  );
}

export function hasUnreviewedChanges(draft, event) {
  return (
    draft !== null && draft.reviewedEvent.termsVersion !== event.termsVersion
  );
}
