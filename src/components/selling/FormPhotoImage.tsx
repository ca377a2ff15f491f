import type { JSX } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { FormPhoto } from '../../types/listingForm';
import { Photo } from '../common';

/** Fills its parent. The uploaded copy shows through once the phone has purged the local file. */
export const FormPhotoImage = ({ photo }: { photo: FormPhoto }): JSX.Element => (
  <>
    <Photo url={photo.url} style={StyleSheet.absoluteFill} />
    {photo.localFile && (
      <Image
        aria-hidden
        source={{ uri: photo.localFile.uri }}
        resizeMethod="resize"
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    )}
  </>
);
