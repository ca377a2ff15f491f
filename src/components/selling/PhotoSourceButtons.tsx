import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type JSX } from 'react';
import { Linking } from 'react-native';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import type { PhotoPickerFailure, PhotoSource, PickedPhoto } from '../../types/pickers';
import { Button, Column, Notice, Row, TextButton } from '../common';

const FAILURE_NOTICES: Record<PhotoPickerFailure, { title: string; message: string }> = {
  permission_denied: {
    title: 'Photo access is off',
    message: 'Spotlot needs it to add pictures of your item. You can allow it in Settings.',
  },
  permission_unknown: {
    title: 'Camera not working?',
    message: 'Allow camera access in Settings to photograph your item, or use your library.',
  },
  camera_unavailable: {
    title: 'No camera available',
    message: 'Choose photos from your library instead.',
  },
  failed: { title: "We couldn't open that photo", message: 'Try again, or choose another one.' },
};

interface PhotoSourceButtonsProps {
  maxCount: number;
  onPick: (photos: PickedPhoto[]) => void;
}

export const PhotoSourceButtons = ({ maxCount, onPick }: PhotoSourceButtonsProps): JSX.Element => {
  const { photoPicker } = useEnvironment().deviceServices;
  const [failure, setFailure] = useState<PhotoPickerFailure | null>(null);
  const isPermissionFailure = failure === 'permission_denied' || failure === 'permission_unknown';

  const pickPhotos = async (source: PhotoSource): Promise<void> => {
    setFailure(null);
    const result = await photoPicker.pickPhotos(source, maxCount);
    if (result.status === 'picked') {
      onPick(result.photos);
    } else if (result.status !== 'cancelled') {
      setFailure(result.status);
    }
  };

  const settingsButton = (
    <TextButton
      label="Settings"
      accessibilityLabel="Open Settings"
      color="accentText"
      onPress={() => void Linking.openSettings()}
    />
  );

  return (
    <Column>
      <Row>
        <Button
          label="Library"
          icon={Images}
          variant="outlined"
          isSmall
          isFlexible
          onPress={() => pickPhotos('library')}
        />
        <Button
          label="Camera"
          icon={Camera}
          variant="outlined"
          isSmall
          isFlexible
          onPress={() => pickPhotos('camera')}
        />
      </Row>
      {failure && (
        <Notice
          tone="accent"
          icon={CameraOff}
          trailing={isPermissionFailure && settingsButton}
          {...FAILURE_NOTICES[failure]}
        />
      )}
    </Column>
  );
};
