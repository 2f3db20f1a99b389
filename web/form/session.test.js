import {
  getActiveDraft,
  loadSession,
  recordReceipt,
  removeExpiredSessions,
  saveSession,
  startCorrection,
  startDraft,
} from './session';

const event = {code: 'K7P2QX', termsVersion: 1};

const submission = {
  guardianName: 'Marta Lima',
  guardianPhone: '11987654321',
  participantName: 'João Lima',
  className: '5B',
  authorized: true,
  transport: 'School bus',
  answers: {photos: 'yes'},
};

const receipt = {
  receiptUrl: 'https://podeir.example/r/first',
  signedAt: '2027-05-03T12:00:00Z',
  submission,
};

function createStorage() {
  const storage = Object.create({
    getItem: key => storage[key] ?? null,
    setItem: (key, value) => (storage[key] = value),
    removeItem: key => delete storage[key],
  });
  return storage;
}

function createSignedSession() {
  return {draft: null, correction: null, receipts: [receipt]};
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date(receipt.signedAt)});
  window.localStorage = createStorage();
});

afterEach(() => jest.useRealTimers());

describe('expiry', () => {
  beforeEach(() => {
    const session = createSignedSession();
    startDraft(session, event);
    saveSession(event.code, session);
  });

  it('keeps a draft overnight', () => {
    jest.setSystemTime(new Date('2027-05-04T10:15:00Z'));
    expect(loadSession(event.code).draft.values.guardianName).toBe(
      'Marta Lima',
    );
  });

  it('drops a draft after 7 days and keeps the receipt', () => {
    jest.setSystemTime(new Date('2027-05-10T12:00:00Z'));
    expect(loadSession(event.code)).toEqual(createSignedSession());
  });

  it('removes everything from storage after 180 days', () => {
    jest.setSystemTime(new Date('2027-10-30T12:00:00Z'));
    removeExpiredSessions();
    expect(Object.keys(window.localStorage)).toEqual([]);
  });
});

it('starts empty when the stored value is not JSON', () => {
  window.localStorage.setItem('podeir.form.K7P2QX', '{');
  expect(loadSession(event.code).receipts).toEqual([]);
});

describe('a correction', () => {
  it('leaves another child’s draft as it is', () => {
    const session = createSignedSession();
    startDraft(session, event);
    session.draft.values.participantName = 'Luísa Lima';

    startCorrection(session, event, receipt);

    expect(getActiveDraft(session).values.participantName).toBe('João Lima');
    expect(session.draft.values.participantName).toBe('Luísa Lima');
  });

  it('is not replaced by another while its outcome is unknown', () => {
    const session = createSignedSession();
    startCorrection(session, event, receipt);
    session.correction.pendingSubmission = submission;

    startCorrection(session, event, {...receipt, receiptUrl: 'other'});

    expect(session.correction.replacesReceiptUrl).toBe(receipt.receiptUrl);
  });

  it('replaces the receipt that it corrects', () => {
    const session = createSignedSession();
    startCorrection(session, event, receipt);
    session.correction.pendingSubmission = submission;

    recordReceipt(session, {receiptUrl: 'second'});

    expect(session.receipts).toEqual([{receiptUrl: 'second', submission}]);
  });
});
