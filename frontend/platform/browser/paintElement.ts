import { getCanvasFont } from './getCanvasFont';
import { paintSvg } from './paintSvg';

type TextLine = { text: string; left: number; top: number };

/** Reads the line breaks and positions that the browser chose for `node`. */
function getTextLines(node: Text): TextLine[] {
  const lines: TextLine[] = [];
  const range = document.createRange();
  let offset = 0;
  for (const character of node.data) {
    range.setStart(node, offset);
    offset += character.length;
    range.setEnd(node, offset);
    // The first character of a line may also have an empty rectangle on the previous line.
    const rectangle = Array.from(range.getClientRects()).at(-1);
    const line = lines.at(-1);
    if (line && (!rectangle || rectangle.top - line.top < rectangle.height / 2)) {
      line.text += character;
    } else if (rectangle) {
      lines.push({ text: character, left: rectangle.left, top: rectangle.top });
    }
  }
  return lines;
}

function paintText(
  context: CanvasRenderingContext2D,
  node: Text,
  style: CSSStyleDeclaration,
): void {
  context.font = getCanvasFont(style);
  context.fillStyle = style.color;
  for (const { text, left, top } of getTextLines(node)) {
    context.fillText(text, left, top + context.measureText(text).fontBoundingBoxAscent);
  }
}

/**
 * Paints the background colours, text and SVG images of `element` and its descendants, in viewport
 * coordinates. Borders, shadows, clipping and transforms are not painted.
 */
export async function paintElement(
  context: CanvasRenderingContext2D,
  element: Element,
): Promise<void> {
  if (element instanceof SVGSVGElement) return paintSvg(context, element);

  const { left, top, width, height } = element.getBoundingClientRect();
  const style = getComputedStyle(element);
  context.fillStyle = style.backgroundColor;
  context.beginPath();
  context.roundRect(left, top, width, height, parseFloat(style.borderTopLeftRadius));
  context.fill();
  for (const child of Array.from(element.childNodes)) {
    if (child instanceof Text) paintText(context, child, style);
    else if (child instanceof Element) await paintElement(context, child);
  }
}
