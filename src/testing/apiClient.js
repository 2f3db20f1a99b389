import {randomUUID} from 'node:crypto';
import {splitIntoChunks} from '../utils/chunks';
import {INVITATION_JPEG, SIGNATURE_PNG} from './media';

const SUBMISSION_BATCH_SIZE = 25;

/** `YYYY-MM-DD` in São Paulo, `dayCount` days from now. */
export function getFutureDate(dayCount) {
  return new Date(Date.now() + dayCount * 86400000).toLocaleDateString('sv', {
    timeZone: 'America/Sao_Paulo',
  });
}

export function buildEventInput(overrides) {
  return {
    kind: 'permission',
    title: 'Trip to the zoo',
    description: 'I authorize my child to join the visit to the zoo.',
    date: getFutureDate(30),
    startTime: '09:00',
    endTime: '15:00',
    timeZone: 'America/Sao_Paulo',
    location: 'Zoológico de São Paulo',
    transportOptions: ['School bus', 'Own transport'],
    classes: ['4A', '5B'],
    questions: [],
    ...overrides,
  };
}

/**
 * Arranges test data through the server's HTTP API at `baseUrl`. `listMail`
 * replaces the dev entry's mailbox.
 */
export function createApiClient(baseUrl, {listMail} = {}) {
  async function send(method, path, {token, body} = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      const {status} = response;
      const message = `${method} ${path} returned ${status}: ${text}`;
      throw Object.assign(new Error(message), {status});
    }
    return text === '' ? undefined : JSON.parse(text);
  }

  async function uploadMedia({bytes, type, token, eventCode}) {
    const body = new FormData();
    if (eventCode) {
      body.append('eventCode', eventCode);
    }
    body.append('file', new Blob([bytes], {type}), 'upload');
    return (await send('POST', '/media', {token, body})).key;
  }

  async function readSignInCode(email) {
    const messages = listMail
      ? await listMail()
      : (await send('GET', '/dev/mail')).messages;
    const message = messages.find(({to}) => to === email);
    if (message) {
      return message.code;
    }
    // Mail is sent in the background.
    await new Promise(resolve => setTimeout(resolve, 20));
    return readSignInCode(email);
  }

  /** Returns the session's `{token, user}` with the organizer's own calls. */
  function createOrganizerClient({token, user}) {
    const request = (method, path, body) => send(method, path, {token, body});
    const createDraft = overrides =>
      request('POST', '/events', buildEventInput(overrides));
    return {
      token,
      user,
      request,
      createDraft,
      listEvents: async () => (await request('GET', '/events')).events,
      getEvent: event => request('GET', `/events/${event.id}`),
      async publishEvent(overrides) {
        const {id} = await createDraft(overrides);
        return request('POST', `/events/${id}/publish`);
      },
      async updateEvent(event, changes) {
        const storedEvent = await request('GET', `/events/${event.id}`);
        return request('PUT', `/events/${event.id}`, {
          ...storedEvent,
          ...changes,
        });
      },
      async listResponses(event) {
        const path = `/events/${event.id}/responses`;
        return (await request('GET', path)).responses;
      },
      recordPaperAnswer: (event, overrides) =>
        request('POST', `/events/${event.id}/responses`, {
          id: randomUUID(),
          guardianName: 'Marta Lima',
          participantName: 'João Lima',
          className: '5B',
          transport: 'School bus',
          authorized: true,
          answers: {},
          ...overrides,
        }),
      uploadInvitation: () =>
        uploadMedia({bytes: INVITATION_JPEG, type: 'image/jpeg', token}),
    };
  }

  /** Signs in a new organizer; `displayName: null` leaves the name unset. */
  async function createOrganizer({
    email = `teacher-${randomUUID().slice(0, 8)}@school.example`,
    displayName = 'Helena Duarte',
  } = {}) {
    await send('POST', '/auth/code/request', {body: {email}});
    const code = await readSignInCode(email);
    const session = await send('POST', '/auth/code/verify', {
      body: {email, code},
    });
    if (displayName) {
      session.user = await send('PUT', '/me', {
        token: session.token,
        body: {displayName},
      });
    }
    return createOrganizerClient(session);
  }

  /** Submits a guardian's response and returns its `id` with the receipt. */
  async function signForm(event, overrides = {}) {
    const {authorized = true} = overrides;
    const body = {
      id: randomUUID(),
      termsVersion: event.termsVersion,
      guardianName: 'Marta Lima',
      guardianPhone: '11987654321',
      participantName: 'João Lima',
      className: event.classes.at(-1),
      transport: authorized ? event.transportOptions[0] : null,
      authorized,
      answers: {},
      signatureKey: await uploadMedia({
        bytes: SIGNATURE_PNG,
        type: 'image/png',
        eventCode: event.code,
      }),
      signaturePointCount: 120,
      adultConfirmed: true,
      source: 'web',
      ...overrides,
    };
    const path = `/public/events/${event.code}/responses`;
    return {id: body.id, ...(await send('POST', path, {body}))};
  }

  /** Submits one response for each item of `overridesList`, in concurrent batches. */
  async function signAll(event, overridesList) {
    for (const batch of splitIntoChunks(overridesList, SUBMISSION_BATCH_SIZE)) {
      await Promise.all(batch.map(overrides => signForm(event, overrides)));
    }
  }

  /** @param {'timeout' | 'refusal' | 'none'} fault */
  function setFault(fault) {
    return send('PUT', '/dev/fault', {body: {fault}});
  }

  return {
    send,
    uploadMedia,
    readSignInCode,
    createOrganizer,
    signForm,
    signAll,
    setFault,
  };
}
