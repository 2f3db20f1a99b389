import {createAction} from '@reduxjs/toolkit';

/** Payload: `{userId, reason: 'signed_out' | 'expired' | 'account_deleted'}`. */
export const sessionEnded = createAction('session/ended');

/** Payload: the id of an event that no longer exists on the server. */
export const eventRemoved = createAction('events/removed');
