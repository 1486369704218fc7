import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfViewer } from './PdfViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

test('the page index becomes a page number', () => {
  render(<PdfViewer uri="file:///a.pdf" pageIndex={2} onError={jest.fn()} />);

  expect(jest.mocked(Pdf).mock.lastCall?.[0]).toMatchObject({
    source: { uri: 'file:///a.pdf' },
    page: 3,
  });
});
