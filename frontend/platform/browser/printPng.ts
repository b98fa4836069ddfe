import type { PageOrientation } from '../services';
import { loadImage } from './loadImage';

const PRINT_PAGE_ID = 'print-page';

function createPrintStyle(orientation: PageOrientation): HTMLStyleElement {
  const style = document.createElement('style');
  // A page margin of 0 also removes the browser's own header and footer.
  style.textContent = `
    @page { size: ${orientation}; margin: 0; }
    @media screen { #${PRINT_PAGE_ID} { display: none; } }
    @media print {
      body { background: none !important; }
      body > :not(#${PRINT_PAGE_ID}) { display: none !important; }
      #${PRINT_PAGE_ID} { position: fixed; inset: 4mm; }
      #${PRINT_PAGE_ID} img { width: 100%; height: 100%; object-fit: contain; }
    }`;
  return style;
}

export async function printPng(png: Uint8Array, orientation: PageOrientation): Promise<void> {
  const image = await loadImage(new Blob([png as BlobPart], { type: 'image/png' }));
  const page = document.createElement('div');
  page.id = PRINT_PAGE_ID;
  page.append(createPrintStyle(orientation), image);
  document.getElementById(PRINT_PAGE_ID)?.remove();
  document.body.append(page);
  // Mobile browsers fire afterprint before they render the page, so it stays until the next click.
  window.addEventListener('pointerdown', () => page.remove(), { once: true, capture: true });
  window.print();
}
