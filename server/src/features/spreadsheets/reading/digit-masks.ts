// A workbook may store 7 and show 007 or SK-007, by a format such as 000 or "SK-"000. The reader
// knows no formats, so those cells are turned into text before it runs.

/** The pieces of a format, by the number of its style: a digit's place, or text. */
export type DigitMasks = Map<string, string[]>;

const FORMAT = /<(?:\w+:)?numFmt\s[^<]{0,200}/g;
const CELL_STYLES = /<(?:\w+:)?cellXfs\b|<\/(?:\w+:)?cellXfs>/;
const STYLE = /<(?:\w+:)?xf\b[^<>]*/g;
const PIECE = /"[^"]*"|\\.|./g;
const MASK_PIECE = /^(["\\].+|[0#+() -])$/;
const WHOLE_NUMBER_CELL =
  /<((?:\w+:)?)c(\s[^<>]*)>(?:<\1f\b[^<]*(?:<\/\1f>)?)?<\1v>(\d+)(?:\.0)?</g;

const attribute = (tag: string, name: string): string | undefined =>
  new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];

const isPlace = (piece: string): boolean => piece === '0' || piece === '#';

export function digitMasks(stylesXml: string): DigitMasks {
  const [formats = '', styles = ''] = stylesXml.split(CELL_STYLES);
  const codes = new Map(
    formats.match(FORMAT)?.map((tag) => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')]),
  );
  const masks: DigitMasks = new Map();
  for (const [index, style] of (styles.match(STYLE) ?? []).entries()) {
    const pieces = codes.get(attribute(style, 'numFmtId'))?.replaceAll('&quot;', '"').match(PIECE);
    if (pieces?.some(isPlace) && pieces.every((piece) => MASK_PIECE.test(piece))) {
      masks.set(String(index), pieces);
    }
  }
  return masks;
}

export function withDigitsAsShown(sheetXml: string, masks: DigitMasks): string {
  if (masks.size === 0) return sheetXml;
  return sheetXml.replace(
    WHOLE_NUMBER_CELL,
    (cell, prefix: string, tag: string, digits: string) => {
      const mask = masks.get(attribute(tag, 's') ?? '0');
      if (!mask || (attribute(tag, 't') ?? 'n') !== 'n') return cell;
      return `<${prefix}c${tag.replace(' t="n"', '')} t="str"><${prefix}v>${fill(mask, digits)}<`;
    },
  );
}

/** Digits take their places from the right, and the first place takes all that are left. */
function fill(mask: string[], digits: string): string {
  const left = [...digits];
  const first = mask.findIndex(isPlace);
  return mask.reduceRight((shown, piece, index) => {
    if (!isPlace(piece)) return piece.replace(/^["\\]|"$/g, '') + shown;
    return (left.splice(index === first ? 0 : -1).join('') || piece.replace('#', '')) + shown;
  }, '');
}
