import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useId, useRef } from 'react';
import type { View } from 'react-native';

import { headerLayoutStore, type HeaderLayout } from '@/store/headerLayoutStore';

/** Keeps `headerLayoutStore` current while the screen has the focus, without rendering the screen. */
export function useHeaderMeasurement() {
  const navigation = useNavigation();
  const screenId = useId();
  const headerRef = useRef<View>(null);
  const syncBarRef = useRef<View>(null);
  const lastLayoutRef = useRef<HeaderLayout>(undefined);

  function measureHeader(): void {
    headerRef.current?.measure((_x, _y, _width, headerHeight, _pageX, headerTop) => {
      syncBarRef.current?.measure((_barX, _barY, width, height, x, y) => {
        // A navigator reports a hidden screen's size as zero.
        if (!width) return;
        const header = { syncBar: { x, y, width, height }, bottom: headerTop + headerHeight };
        lastLayoutRef.current = header;
        if (navigation.isFocused()) headerLayoutStore.setState({ screenId, header });
      });
    });
  }

  useFocusEffect(
    useCallback(() => {
      headerLayoutStore.setState({ screenId, header: lastLayoutRef.current });
      return () => {
        // The next screen can store its header before this one loses the focus.
        if (headerLayoutStore.getState().screenId === screenId)
          headerLayoutStore.setState({}, true);
      };
    }, [screenId]),
  );

  return { headerRef, syncBarRef, measureHeader };
}
