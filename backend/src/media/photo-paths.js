const PREFIX = '/media/';
const NAME =
  /^(private-)?([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\.jpg|-card\.webp)$/;

// The name says whether a signature is needed, so serving a photo takes no query.
const stem = ({ id, restricted }) => (restricted ? `private-${id}` : id);

export const fullName = (photo) => `${stem(photo)}.jpg`;
export const cardName = (photo) => `${stem(photo)}-card.webp`;
export const namesOf = (photo) => [fullName(photo), cardName(photo)];

export const fullPath = (photo) => PREFIX + fullName(photo);
export const cardPath = (photo) => PREFIX + cardName(photo);
/** A cover is gone once its owner has deleted their account. */
export const coverPath = ({ coverPhotoId: id }) => id && cardPath({ id });
export const pathOfName = (name) => PREFIX + name;

export function photoOfName(name) {
  const match = NAME.exec(name);
  return match && { id: match[2], restricted: Boolean(match[1]) };
}

export const photoOfUrl = (url) =>
  url.startsWith(PREFIX)
    ? photoOfName(url.slice(PREFIX.length).split('?')[0])
    : null;
