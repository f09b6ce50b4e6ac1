'use dom';

import type { DOMProps } from 'expo/dom';
// Runs pdf.js's worker in this page. A dynamic import here would break the native export.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { getDocument, type PDFDocumentProxy, type RenderTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

/** iOS refuses a larger canvas. */
const MAX_CANVAS_PIXELS = 16_000_000;

interface Props {
  uri: string;
  pageNumber: number;
  /** The width of the page on screen. */
  widthPx: number;
  onOpened: (pageCount: number) => Promise<void>;
  onFailed: () => Promise<void>;
  dom?: DOMProps;
}

/** On a device this runs in a web view, which reads the file itself from `uri`. */
export default function PdfPage({ uri, pageNumber, widthPx, onOpened, onFailed }: Props): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [drawnPage, setDrawnPage] = useState<number>();
  const opened = useEffectEvent((document: PDFDocumentProxy) => {
    setPdf(document);
    void onOpened(document.numPages);
  });
  const failed = useEffectEvent(() => void onFailed());

  useEffect(() => {
    const loading = getDocument({ url: uri, isEvalSupported: false });
    loading.promise.then(opened, () => loading.destroyed || failed());
    return () => void loading.destroy();
  }, [uri]);

  useEffect(() => {
    let drawing: RenderTask | undefined;
    let isWanted = true;
    pdf
      ?.getPage(pageNumber)
      .then(async (page) => {
        if (!isWanted || !canvas.current) return;
        const { width, height } = page.getViewport({ scale: 1 });
        const viewport = page.getViewport({
          scale: Math.min(
            (widthPx * devicePixelRatio) / width,
            Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
          ),
        });
        Object.assign(canvas.current, { width: viewport.width, height: viewport.height });
        drawing = page.render({ canvas: canvas.current, viewport });
        await drawing.promise;
        setDrawnPage(pageNumber);
      })
      .catch(() => isWanted && failed());
    return () => {
      isWanted = false;
      drawing?.cancel();
    };
  }, [pdf, pageNumber, widthPx]);

  return (
    <div tabIndex={0} style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
      <canvas
        ref={canvas}
        role="img"
        aria-label={`Page ${pageNumber}`}
        aria-busy={drawnPage !== pageNumber}
        style={{ display: 'block', margin: 'auto', width: widthPx }}
      />
    </div>
  );
}
