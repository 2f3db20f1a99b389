// Builds the server's shapes for tests of src/documents that need no server.

import {randomUUID} from 'node:crypto';
import {createI18n} from '../locales/createI18n';
import {buildEventInput} from './apiClient';
import {SIGNATURE_JPEG} from './media';

const TERMS_PARAGRAPH =
  'Autorizo a participação do estudante na visita, com acompanhamento das professoras da turma. Declaro estar ciente do roteiro, dos horários de saída e de retorno e das regras de convivência. Em caso de emergência, autorizo a equipe a procurar atendimento médico e a avisar a família pelo telefone informado neste formulário. A escola não se responsabiliza por celulares ou objetos de valor levados ao passeio.';

/** Portuguese prose in paragraphs, exactly `length` characters long. */
export function buildTerms(length) {
  return ''.padEnd(length - 1, `${TERMS_PARAGRAPH}\n\n`) + '.';
}

export function buildContext({language = 'en', ...overrides} = {}) {
  return {
    t: createI18n(language).t,
    generatedAt: new Date(2027, 4, 12, 7, 30),
    usesCssPageMargin: true,
    ...overrides,
  };
}

export function buildQuestion(label, overrides) {
  const id = randomUUID();
  return {id, label, type: 'text', options: [], required: false, ...overrides};
}

/** A published event, which also serves as its first terms version. */
export function buildEvent(overrides) {
  return buildEventInput({
    version: 1,
    date: '2027-05-14',
    deadline: null,
    code: 'K7P2QX',
    publicUrl: 'https://podeir.example/e/K7P2QX',
    ...overrides,
  });
}

export function buildSignedForm(overrides) {
  return {
    id: randomUUID(),
    participantName: 'João Lima',
    className: '5B',
    guardianName: 'Marta Lima',
    guardianPhone: '11987654321',
    transport: 'School bus',
    authorized: true,
    answers: {},
    source: 'web',
    receiptNo: '7F3K-92QD-M4XT',
    termsVersion: 1,
    contentHash: '0123456789abcdef'.repeat(4),
    signedAtLocal: '2027-05-03T21:15:42.123-03:00',
    signaturePng: null,
    signatureJpeg: SIGNATURE_JPEG.toString('base64'),
    ...overrides,
  };
}

export function buildParticipant(overrides) {
  return {
    id: randomUUID(),
    participantName: 'João Lima',
    className: '5B',
    consentStatus: 'authorized',
    conflictKind: null,
    transport: 'School bus',
    guardians: [{name: 'Marta Lima', phone: '11987654321'}],
    responseIds: [randomUUID()],
    answers: {},
    hasOutdatedEventDetails: false,
    hasPaperResponse: false,
    earlierAnswers: [],
    similarDeclinedParticipants: [],
    ...overrides,
  };
}

/** `Student 001` and so on, so that name order is numeric order. */
export function listStudentNames(count) {
  return Array.from(
    {length: count},
    (_, index) => `Student ${String(index + 1).padStart(3, '0')}`,
  );
}
