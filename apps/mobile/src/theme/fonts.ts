import boldFont from 'pretendard-std/dist/public/static/PretendardStd-Bold.otf';
import extraBoldFont from 'pretendard-std/dist/public/static/PretendardStd-ExtraBold.otf';
import mediumFont from 'pretendard-std/dist/public/static/PretendardStd-Medium.otf';

import { fontFamily } from './tokens';

export const fontAssets = {
  [fontFamily.medium]: mediumFont,
  [fontFamily.bold]: boldFont,
  [fontFamily.extraBold]: extraBoldFont,
};
