import {
  buildSubmission,
  createFormValues,
  findFirstInvalidStep,
  getGivenName,
  getReceiptToken,
  validateDecisionStep,
  validateIdentityStep,
  validateSignatureStep,
} from './submission';

const event = {
  termsVersion: 3,
  classes: ['4A', '5B'],
  transportOptions: ['School bus', 'Own transport'],
  questions: [
    {id: 'allergy', type: 'text', options: [], required: false},
    {id: 'photos', type: 'yesno', options: [], required: true},
    {id: 'lunch', type: 'choice', options: ['Rice', 'Pasta'], required: false},
  ],
};

const eventWithoutOptions = {
  termsVersion: 1,
  classes: [],
  transportOptions: [],
  questions: [],
};

const values = {
  guardianName: ' Marta  Lima ',
  guardianPhone: '+55 11 98765-4321',
  participantName: 'João Lima',
  className: '5B',
  authorized: true,
  transport: 'School bus',
  answers: {allergy: ' ', photos: 'yes'},
  adultConfirmed: true,
};

describe('createFormValues', () => {
  it('keeps the guardian and nothing of the child or the decision', () => {
    expect(createFormValues({name: 'Marta', phone: '11987654321'})).toEqual({
      ...createFormValues(),
      guardianName: 'Marta',
      guardianPhone: '11987654321',
    });
  });
});

describe('validateIdentityStep', () => {
  it('accepts complete values', () => {
    expect(validateIdentityStep(values, event)).toEqual({});
  });

  it('requires every field', () => {
    expect(validateIdentityStep(createFormValues(), event)).toEqual({
      guardianName: 'required',
      guardianPhone: 'required',
      participantName: 'required',
      className: 'required',
    });
  });

  it('requires no class when the event has none', () => {
    expect(
      validateIdentityStep({...values, className: ''}, eventWithoutOptions),
    ).toEqual({});
  });

  it.each([
    ['guardianName', 'M', 'too_short'],
    ['participantName', 'a'.repeat(101), 'too_long'],
    ['guardianPhone', '98765-4321', 'missing_area_code'],
    ['guardianPhone', '0800 123 4567', 'invalid_phone'],
    ['className', '6C', 'not_an_option'],
  ])('refuses %s %j as %s', (field, value, code) => {
    expect(validateIdentityStep({...values, [field]: value}, event)).toEqual({
      [field]: code,
    });
  });

  it('counts characters, not UTF-16 units', () => {
    const participantName = '𠮷'.repeat(100);
    expect(validateIdentityStep({...values, participantName}, event)).toEqual(
      {},
    );
  });
});

describe('validateDecisionStep', () => {
  const unanswered = {...values, transport: '', answers: {}};

  it('requires a decision first', () => {
    expect(validateDecisionStep(createFormValues(), event)).toEqual({
      authorized: 'required',
    });
  });

  it('requires transport and the required answers of an authorization', () => {
    expect(validateDecisionStep(unanswered, event)).toEqual({
      transport: 'required',
      'answers.photos': 'required',
    });
  });

  it('requires nothing more of a decline', () => {
    expect(
      validateDecisionStep({...unanswered, authorized: false}, event),
    ).toEqual({});
  });

  it.each([
    ['allergy', 'a'.repeat(501), 'too_long'],
    ['photos', 'maybe', 'not_an_option'],
    ['lunch', 'Soup', 'not_an_option'],
  ])('refuses an invalid answer to %s', (questionId, answer, code) => {
    const answers = {...values.answers, [questionId]: answer};
    expect(validateDecisionStep({...values, answers}, event)).toEqual({
      [`answers.${questionId}`]: code,
    });
  });
});

describe('validateSignatureStep', () => {
  it.each([
    [0, {signatureKey: 'required'}],
    [19, {signatureKey: 'signature_too_short'}],
    [20, {}],
  ])('checks a signature of %i points', (pointCount, expected) => {
    expect(validateSignatureStep(values, pointCount)).toEqual(expected);
  });

  it('requires the adult confirmation', () => {
    expect(
      validateSignatureStep({...values, adultConfirmed: false}, 20),
    ).toEqual({adultConfirmed: 'required'});
  });
});

describe('findFirstInvalidStep', () => {
  it.each([
    [{adultConfirmed: 'required', className: 'required'}, 'identity'],
    [{signatureKey: 'required', 'answers.photos': 'required'}, 'decision'],
    [{signaturePointCount: 'signature_too_short'}, 'signature'],
    [{}, undefined],
  ])('maps %j to %s', (fieldErrors, expected) => {
    expect(findFirstInvalidStep(fieldErrors)).toBe(expected);
  });
});

describe('buildSubmission', () => {
  const options = {
    id: 'submission-id',
    event,
    values,
    signatureKey: 'signature-key',
    signaturePointCount: 42,
    source: 'web',
  };

  it('normalizes the typed values', () => {
    expect(buildSubmission(options)).toEqual({
      id: 'submission-id',
      termsVersion: 3,
      guardianName: 'Marta Lima',
      guardianPhone: '11987654321',
      participantName: 'João Lima',
      className: '5B',
      authorized: true,
      transport: 'School bus',
      answers: {photos: 'yes'},
      signatureKey: 'signature-key',
      signaturePointCount: 42,
      adultConfirmed: true,
      source: 'web',
      replacesReceiptToken: null,
    });
  });

  it('leaves transport and answers out of a decline', () => {
    const {transport, answers} = buildSubmission({
      ...options,
      values: {...values, authorized: false},
    });
    expect({transport, answers}).toEqual({transport: null, answers: {}});
  });

  it('leaves out values that the event no longer asks for', () => {
    const {className, transport, answers} = buildSubmission({
      ...options,
      event: eventWithoutOptions,
    });
    expect([className, transport, answers]).toEqual([null, null, {}]);
  });
});

it('reads the token of a receipt URL', () => {
  expect(getReceiptToken('https://podeir.example/r/a1B2_c')).toBe('a1B2_c');
});

it('reads the given name of a full name', () => {
  expect(getGivenName('  João  Pedro Lima')).toBe('João');
});
