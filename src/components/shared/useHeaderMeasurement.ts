import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useId, useRef } from 'react';
import type { View } from 'react-native';

import { headerLayoutStore } from '@/store/headerLayoutStore';

/** Keeps `headerLayoutStore` current while the screen has the focus, without rendering the screen. */
export function useHeaderMeasurement() {
  const navigation = useNavigation();
  const screenId = useId();
  const headerRef = useRef<View>(null);
  const syncBarRef = useRef<View>(null);

  const measureHeader = useCallback(() => {
    headerRef.current?.measure((_x, _y, _width, headerHeight, _pageX, headerTop) => {
      syncBarRef.current?.measure((_barX, _barY, width, height, x, y) => {
        if (!width || !navigation.isFocused()) return;
        const header = { syncBar: { x, y, width, height }, bottom: headerTop + headerHeight };
        headerLayoutStore.setState({ screenId, header });
      });
    });
  }, [navigation, screenId]);

  useFocusEffect(
    useCallback(() => {
      measureHeader();
      return () => {
        // The next screen can store its header before this one loses the focus.
        if (headerLayoutStore.getState().screenId === screenId)
          headerLayoutStore.setState({}, true);
      };
    }, [measureHeader, screenId]),
  );

  return { headerRef, syncBarRef, measureHeader };
}
