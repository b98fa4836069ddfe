import { loadImage } from './loadImage';
import { readDataUrl } from './readDataUrl';

const embeddedFontRules = new Map<string, string>();

function findFontRules(svgMarkup: string): CSSFontFaceRule[] {
  return Array.from(document.styleSheets)
    .flatMap((styleSheet) => (styleSheet.href ? [] : Array.from(styleSheet.cssRules)))
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .filter((rule) => {
      const fontFamily = rule.style.getPropertyValue('font-family').replace(/["']/g, '');
      return svgMarkup.includes(fontFamily);
    });
}

/** Returns the text of `rule` with its font file inlined as a data URL. */
async function embedFont({ cssText }: CSSFontFaceRule): Promise<string> {
  const cachedRule = embeddedFontRules.get(cssText);
  if (cachedRule) return cachedRule;

  const fontUrl = cssText.match(/url\("?([^")]+)"?\)/)?.[1];
  if (!fontUrl) return cssText;
  const response = await fetch(fontUrl, { cache: 'force-cache' });
  if (!response.ok) throw new Error(`GET ${fontUrl} returned status ${response.status}`);
  const embeddedRule = cssText.replace(fontUrl, await readDataUrl(await response.blob()));
  embeddedFontRules.set(cssText, embeddedRule);
  return embeddedRule;
}

/** An SVG image cannot use the page's fonts, so those that `svg` names are embedded in it. */
export async function convertSvgToImage(svg: SVGSVGElement): Promise<HTMLImageElement> {
  const markup = new XMLSerializer().serializeToString(svg);
  const fontRules = await Promise.all(findFontRules(markup).map(embedFont));
  const markupWithFonts = markup.replace(/<\/svg>$/, `<style>${fontRules.join('')}</style></svg>`);
  return loadImage(new Blob([markupWithFonts], { type: 'image/svg+xml' }));
}
