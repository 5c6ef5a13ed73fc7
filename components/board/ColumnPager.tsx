import { type ReactNode, useRef, useState } from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { BOARD_COLUMNS } from '@/lib/board/columns';
import { isTicketLate } from '@/lib/board/ticketTiming';
import { layout } from '@/theme/layout';

import { Column, Row } from '../ui/Stack';
import { ColumnChip } from './ColumnChip';
import type { ColumnLayoutProps } from './ColumnGrid';
import { TicketColumn } from './TicketColumn';

/** The board on a phone: one column at a time, changed by a swipe or by its chip. */
export function ColumnPager({
  columns,
  renderTicket,
  now,
}: ColumnLayoutProps & { now: number }): ReactNode {
  const pagerRef = useRef<ScrollView>(null);
  const windowSize = useWindowDimensions();
  const [pageSize, setPageSize] = useState({ width: windowSize.width, height: windowSize.height });
  const [pageIndex, setPageIndex] = useState(0);

  // A hidden tab reports a width of 0, which would reset the scroll position.
  const measurePage = ({ width, height }: LayoutRectangle): void => {
    if (width > 0) setPageSize({ width, height });
  };

  const showPage = (index: number): void => {
    setPageIndex(index);
    pagerRef.current?.scrollTo({ x: index * pageSize.width, animated: false });
  };

  return (
    <Column grow gap="md">
      <Row role="tablist" align="stretch" style={styles.chips}>
        {BOARD_COLUMNS.map((name, index) => (
          <ColumnChip
            key={name}
            name={name}
            ticketCount={columns[name].length}
            lateCount={columns[name].filter((ticket) => isTicketLate(ticket, now)).length}
            selected={index === pageIndex}
            onPress={() => showPage(index)}
          />
        ))}
      </Row>
      <Column grow onLayout={(event) => measurePage(event.nativeEvent.layout)}>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          // Rotation changes the page width, and the native scroll offset does not follow it.
          onContentSizeChange={() => showPage(pageIndex)}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent: { contentOffset } }) =>
            setPageIndex(Math.round(contentOffset.x / pageSize.width))
          }
        >
          {BOARD_COLUMNS.map((name) => (
            <View key={name} style={[styles.page, pageSize]}>
              <TicketColumn name={name} tickets={columns[name]} renderTicket={renderTicket} />
            </View>
          ))}
        </ScrollView>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: layout.gutter },
  page: { paddingHorizontal: layout.gutter },
});
