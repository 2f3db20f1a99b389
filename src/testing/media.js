import {readFileSync} from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../fixtures');

export const INVITATION_PATH = path.join(FIXTURE_DIRECTORY, 'invitation.jpg');
export const INVITATION_JPEG = readFileSync(INVITATION_PATH);
export const SIGNATURE_PNG = readFileSync(
  path.join(FIXTURE_DIRECTORY, 'signature.png'),
);
export const SIGNATURE_JPEG = readFileSync(
  path.join(FIXTURE_DIRECTORY, 'signature.jpg'),
);
