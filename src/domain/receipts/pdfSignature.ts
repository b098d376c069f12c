const HEADER_BASE64_LENGTH = 1024;
/** Some web shops put a BOM or blank lines before the signature. */
const PDF_SIGNATURE = /^(\xEF\xBB\xBF)?\s*%PDF-/;

export function hasPdfSignature(base64: string): boolean {
  return PDF_SIGNATURE.test(atob(base64.slice(0, HEADER_BASE64_LENGTH)));
}
