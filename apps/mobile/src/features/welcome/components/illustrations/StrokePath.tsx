import { Path, type PathProps, type SkiaDefaultProps } from '@shopify/react-native-skia';

/** A line with round ends and corners. */
export function StrokePath(props: SkiaDefaultProps<PathProps, 'start' | 'end'>) {
  return <Path style="stroke" strokeWidth={2} strokeCap="round" strokeJoin="round" {...props} />;
}
