import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderComponent } from '../../../tests/support/renderComponent';
import { ListRow } from '../ListRow';
import { MaxFontScaleContext, Text } from '../Text';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

describe('ListRow', () => {
  it.each([
    { fontScale: 1, expectedTexts: ['Title', 'Child', 'Detail'] },
    { fontScale: 2, expectedTexts: ['Title', 'Detail', 'Child'] },
  ])('renders $expectedTexts at font scale $fontScale', ({ fontScale, expectedTexts }) => {
    setFontScale(fontScale);
    renderComponent(
      <ListRow title="Title" detail={<Text>Detail</Text>}>
        <Text>Child</Text>
      </ListRow>,
    );
    const texts = screen.getAllByText(/Title|Child|Detail/).map(({ props }) => props.children);
    expect(texts).toEqual(expectedTexts);
  });
});

describe('Text', () => {
  it('limits its font scale to the value of MaxFontScaleContext', () => {
    renderComponent(
      <MaxFontScaleContext value={1.2}>
        <Text>Save</Text>
      </MaxFontScaleContext>,
    );
    expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 1.2);
  });
});
