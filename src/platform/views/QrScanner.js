import { DomainError } from '@estatecrew/domain/core/errors.js';
import { useRef } from 'react';
import { Camera, CameraType } from 'react-native-camera-kit-no-google';

const BARCODE_TYPES = ['qr'];

export default function QrScanner({ onScan, onError, style }) {
  // Camera writes its defaults into its props, which a debug build freezes unless the element has a ref.
  const cameraRef = useRef(null);
  return (
    <Camera
      ref={cameraRef}
      scanBarcode
      allowedBarcodeTypes={BARCODE_TYPES}
      scanThrottleDelay={500}
      cameraType={CameraType.Back}
      resizeMode="cover"
      onReadCode={({ nativeEvent }) => onScan(nativeEvent.codeStringValue)}
      onError={({ nativeEvent }) =>
        onError?.(
          new DomainError('camera_unavailable', nativeEvent.errorMessage),
        )
      }
      style={style}
    />
  );
}
