import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { ENTRY_SPRING } from '../../constants/theme';
import { useVehicleDispatch } from '../../hooks/useVehicleDispatch';
import { activatePage, selectActivePage, selectPages } from '../../store/dashboardsSlice';

const ACTIVATION_DISTANCE = 20;
const PAGE_CHANGE_DISTANCE = 60;
const ENTRY_OFFSET = 160;
/** The share of the drag that the page follows when there is no page on that side. */
const EDGE_RESISTANCE = 0.15;

/** Changes the page on a horizontal swipe. Only the selected page is mounted. */
export function PageSwiper({ children }) {
  const dispatchForVehicle = useVehicleDispatch();
  const pages = useSelector(selectPages);
  const pageIndex = pages.indexOf(useSelector(selectActivePage));
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const getAdjacentPage = (translationX) => pages[pageIndex - Math.sign(translationX)];

  function followDrag({ translationX }) {
    offset.set(translationX * (getAdjacentPage(translationX) ? 1 : EDGE_RESISTANCE));
  }

  function finishDrag({ translationX }) {
    const page = Math.abs(translationX) >= PAGE_CHANGE_DISTANCE && getAdjacentPage(translationX);
    if (page) {
      dispatchForVehicle(activatePage, { pageId: page.id });
      offset.set(-Math.sign(translationX) * ENTRY_OFFSET);
    }
    offset.set(withSpring(0, ENTRY_SPRING));
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(followDrag)
    .onEnd(finishDrag);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
