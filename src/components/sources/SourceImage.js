import { Image } from 'expo-image';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';

/** A stored source image, or `fallback` if its file is missing or cannot be decoded. */
export function SourceImage({ fileName, fallback, ...props }) {
  const { files } = useServices();
  const [failedFileName, setFailedFileName] = useState(null);

  if (failedFileName === fileName) {
    return fallback;
  }
  return (
    <Image
      source={files.getSourceUri(fileName)}
      // A disk cache would hold a copy of the image after its capture is deleted.
      cachePolicy="memory"
      onError={() => setFailedFileName(fileName)}
      {...props}
    />
  );
}
