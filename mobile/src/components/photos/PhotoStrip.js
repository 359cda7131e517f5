import { useState } from 'react';
import { Thumbnail } from '../ui/Photo';
import { Row } from '../ui/Stack';
import { Touch } from '../ui/Touch';
import { PhotoViewer } from './PhotoViewer';

/** Thumbnails that open on the full screen. */
export function PhotoStrip({ urls, title, size = 88 }) {
  const [open, setOpen] = useState(null);
  return (
    <Row wrap>
      {urls.map((url, index) => (
        <Touch
          key={index}
          aria-label={`${title} ${index + 1}`}
          onPress={() => setOpen(index)}
        >
          <Thumbnail path={url} size={size} />
        </Touch>
      ))}
      {open !== null && (
        <PhotoViewer
          photos={urls.map((url) => ({ url }))}
          title={title}
          start={open}
          onClose={() => setOpen(null)}
        />
      )}
    </Row>
  );
}
