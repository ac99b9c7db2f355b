import type { Svg } from 'react-native-svg';

/** The image has the view's size in physical pixels, and a transparent background. */
export async function renderSvgAsPng(svg: Svg): Promise<string> {
  const base64 = await new Promise<string | undefined>((resolve) => svg.toDataURL(resolve));
  if (!base64) throw new Error('toDataURL returned no image');
  return base64;
}
