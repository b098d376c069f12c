import bold from '@fontsource/roboto/files/roboto-latin-700-normal.woff2';
import medium from '@fontsource/roboto/files/roboto-latin-500-normal.woff2';
import regular from '@fontsource/roboto/files/roboto-latin-400-normal.woff2';
import semibold from '@fontsource/roboto/files/roboto-latin-600-normal.woff2';

const URLS_BY_WEIGHT = { 400: regular, 500: medium, 600: semibold, 700: bold };

/** Loads Android's font, which the system font stack of react-native-web names. */
export async function loadRoboto(): Promise<void> {
  await Promise.all(
    Object.entries(URLS_BY_WEIGHT).map(async ([weight, url]) => {
      document.fonts.add(await new FontFace('Roboto', `url("${url}")`, { weight }).load());
    }),
  );
}
