/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** `João Lima · 5B` */
export function formatParticipant({participantName, className}) {
  return joinParts([participantName, className]);
}

/** `João Lima (5B)` */
export function formatNameWithClass({participantName, className}) {
  return className ? `${participantName} (${className})` : participantName;
}

export function formatAnswer(question, answer, t) {
  const isYesOrNo = question.type === 'yesno' && /^(yes|no)$/.test(answer);
  return isYesOrNo ? t(`common:${answer}`) : answer;
}
