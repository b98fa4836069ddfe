import { useState, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';

import CaptureView, { type CaptureRequest } from './CaptureView';

/** `width` is in points. */
type RenderContent = (width: number) => ReactElement;

type OffscreenCapture = {
  /** A new capture rejects one that is still running. */
  capturePng: (renderContent: RenderContent) => Promise<Uint8Array>;
  /** Must be rendered by the calling component. */
  captureView: ReactElement | null;
};

/** Captures content as a PNG at least `pixelWidth` wide, whatever the screen's size and density. */
export function useOffscreenCapture(pixelWidth: number): OffscreenCapture {
  const [request, setRequest] = useState<CaptureRequest | null>(null);

  function capturePng(renderContent: RenderContent): Promise<Uint8Array> {
    const width = Math.ceil(pixelWidth / PixelRatio.get());
    const content = renderContent(width);
    return new Promise<Uint8Array>((resolve, reject) =>
      setRequest({ content, width, resolve, reject }),
    ).finally(() => setRequest((current) => (current?.content === content ? null : current)));
  }

  return { capturePng, captureView: request && <CaptureView request={request} /> };
}
