import { DomainError } from '@estatecrew/domain/core/errors.js';
import decodeQr from 'qr/decode.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  StyleSheet,
  unstable_createElement as createElement,
  View,
} from 'react-native-web';

const SCAN_INTERVAL_MS = 200;

function decodeFrame(video) {
  const { videoWidth, videoHeight } = video;
  if (!videoWidth) {
    return null;
  }
  const context = new OffscreenCanvas(videoWidth, videoHeight).getContext(
    '2d',
    { willReadFrequently: true },
  );
  context.drawImage(video, 0, 0);
  try {
    return decodeQr(context.getImageData(0, 0, videoWidth, videoHeight));
  } catch {
    // decodeQr throws for a frame without a readable code.
    return null;
  }
}

export default function QrScanner({ onScan, onError, style }) {
  const videoRef = useRef(null);
  const scanFrame = useEffectEvent(video => {
    const text = decodeFrame(video);
    if (text) {
      onScan(text);
    }
  });
  const reportError = useEffectEvent(error =>
    onError?.(
      new DomainError(
        error.name === 'NotAllowedError'
          ? 'camera_denied'
          : 'camera_unavailable',
        `getUserMedia failed with ${error.name}`,
      ),
    ),
  );

  useEffect(() => {
    const video = videoRef.current;
    const tracksPromise = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then(
        stream => {
          video.srcObject = stream;
          return stream.getTracks();
        },
        error => {
          reportError(error);
          return [];
        },
      );
    const timer = setInterval(() => scanFrame(video), SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      tracksPromise.then(tracks => tracks.forEach(track => track.stop()));
    };
  }, []);

  return (
    <View style={style}>
      {createElement('video', {
        ref: videoRef,
        autoPlay: true,
        muted: true,
        playsInline: true,
        'aria-hidden': true,
        style: styles.video,
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  video: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
  },
});
