import { getCanvasFont } from './getCanvasFont';
import { loadImage } from './loadImage';

function loadShapesImage(svg: SVGSVGElement): Promise<HTMLImageElement> {
  const shapes = svg.cloneNode(true) as SVGSVGElement;
  shapes.querySelectorAll('text').forEach((text) => text.remove());
  const markup = new XMLSerializer().serializeToString(shapes);
  return loadImage(new Blob([markup], { type: 'image/svg+xml' }));
}

function paintSvgText(context: CanvasRenderingContext2D, text: SVGTextElement): void {
  const matrix = text.getScreenCTM();
  if (!matrix || text.getNumberOfChars() === 0) return;
  const style = getComputedStyle(text);
  const { x, y } = text.getStartPositionOfChar(0);

  context.save();
  context.transform(matrix.a, matrix.b, matrix.c, matrix.d, matrix.e, matrix.f);
  context.font = getCanvasFont(style);
  context.fillStyle = style.fill;
  context.fillText(text.textContent, x, y);
  context.restore();
}

/**
 * Paints `svg` in viewport coordinates. An SVG image cannot use the page's fonts, and embedding them
 * needs a download that fails offline, so the text is painted separately, above all shapes.
 */
export async function paintSvg(
  context: CanvasRenderingContext2D,
  svg: SVGSVGElement,
): Promise<void> {
  const shapesImage = await loadShapesImage(svg);
  const { left, top, width, height } = svg.getBoundingClientRect();
  context.drawImage(shapesImage, left, top, width, height);
  svg.querySelectorAll('text').forEach((text) => paintSvgText(context, text));
}
