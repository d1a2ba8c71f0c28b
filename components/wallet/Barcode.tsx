import JsBarcode from 'jsbarcode';
import { Path, Svg } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';

/** The blank, in narrow bars, that a scanner needs on each side. */
const QUIET_ZONE = 10;
const HEIGHT = 110;

interface BarcodeProps {
  code32: string;
}

/** A "1" for each narrow width of black. Given an object to draw on, JsBarcode fills it in. */
function modulesOf(text: string): string {
  const target: { encodings?: { data: string }[] } = {};
  JsBarcode(target, text, { format: 'CODE39' });
  return target.encodings?.[0].data ?? '';
}

export function Barcode({ code32 }: BarcodeProps) {
  const palette = usePalette();
  const modules = modulesOf(code32);
  const bars = Array.from(
    modules.matchAll(/1+/g),
    (bar) => `M${QUIET_ZONE + bar.index} 0h${bar[0].length}v1h-${bar[0].length}z`,
  );

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${modules.length + 2 * QUIET_ZONE} 1`}
      preserveAspectRatio="none"
    >
      <Path d={bars.join('')} fill={palette.black} />
    </Svg>
  );
}
