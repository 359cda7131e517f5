import { LIMITS } from '@nearlend/rules/limits';
import { answerOf, described, orNull, string } from '../../http/answers.js';

export const photoUrl = described(string, 'A JPEG, relative to the server');
export const signedPhotoUrl = described(
  string,
  'A JPEG, relative to the server. Its signature expires, and each read gives a fresh one',
);
export const cardUrl = described(
  string,
  'A small WebP for lists, relative to the server',
);
export const placeholder = described(
  { ...string, format: 'byte' },
  'A ThumbHash to draw while the photo loads',
);

const pixels = described(
  { type: 'integer', minimum: 1, maximum: LIMITS.photoEdge },
  'In pixels',
);

export const PhotoAnswer = answerOf(
  'Photo',
  'A stored photo. The URLs of a chat or claim photo are signed',
  {
    url: photoUrl,
    cardUrl,
    placeholder,
    width: pixels,
    height: pixels,
  },
);

const file = { schema: { ...string, format: 'binary' } };

export const PHOTO_FILE = {
  description: 'The photo as a JPEG, or its card as a WebP',
  content: { 'image/jpeg': file, 'image/webp': file },
};

export const bookedCardUrl = orNull(
  cardUrl,
  'Null once its lender has deleted their account',
);
