import { createElement } from 'react';
import { View, type ViewProps } from 'react-native';

function OrderedCell({
  index,
  style,
  ...props
}: ViewProps & { index: number }) {
  const ordered: object = {
    dataSet: { ordered: true },
    style: [style, { readingOrder: String(index) }],
  };
  return createElement(View, { ...props, ...ordered });
}

/** Props for a recycling list, whose rows lie in the document in any order. The page's style sheet does the rest. */
export const IN_READING_ORDER = { CellRendererComponent: OrderedCell };
