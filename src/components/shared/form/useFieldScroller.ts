import { createContext, useState } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '@/theme/theme';

export interface FieldScroller {
  registerScrollView(scrollView: ScrollView | null): void;
  registerContent(content: View | null): void;
  registerField(name: string, field: View | null): void;
  /** Scrolls to the topmost field whose name equals, or is nested under, one of `names`. */
  scrollToFields(names: string[]): void;
}

export const FieldScrollerContext = createContext<FieldScroller | undefined>(undefined);

function createFieldScroller(): FieldScroller {
  const fields = new Map<string, View>();
  let scrollView: ScrollView | null = null;
  let content: View | null = null;

  function measureTop(field: View, container: View): Promise<number> {
    return new Promise((resolve) => field.measureLayout(container, (_left, top) => resolve(top)));
  }

  return {
    registerScrollView(view) {
      scrollView = view;
    },
    registerContent(view) {
      content = view;
    },
    registerField(name, field) {
      if (field) fields.set(name, field);
      else fields.delete(name);
    },
    scrollToFields(names) {
      const container = content;
      const targets = [...fields].filter(([fieldName]) =>
        names.some((name) => fieldName === name || fieldName.startsWith(`${name}.`)),
      );
      if (!container || targets.length === 0) return;
      void Promise.all(targets.map(([, field]) => measureTop(field, container))).then((tops) =>
        scrollView?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.lg) }),
      );
    },
  };
}

export function useFieldScroller(): FieldScroller {
  return useState(createFieldScroller)[0];
}
