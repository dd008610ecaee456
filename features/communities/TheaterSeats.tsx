import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

const SEAT_SPACING = 16;
const FAR_ROW = {
  transform: 'translate(-8 73)',
  seatCount: 11,
  occupiedIndexes: [1, 2, 4, 6, 7, 9],
};
const NEAR_ROW = {
  transform: 'translate(-4 81) scale(1.5)',
  seatCount: 7,
  occupiedIndexes: [0, 3, 5],
};

function SeatRow({ row, color }: { row: typeof FAR_ROW; color: string }) {
  return (
    <G transform={row.transform} fill={color}>
      {Array.from({ length: row.seatCount }, (_, index) => (
        <G key={index} transform={`translate(${index * SEAT_SPACING} 0)`}>
          {row.occupiedIndexes.includes(index) && <Circle cx={8} cy={-2.6} r={3.4} />}
          <Rect x={0.8} width={14.4} height={24} rx={4} />
        </G>
      ))}
    </G>
  );
}

/** Two rows of theater seats, seen from behind, along the bottom of a 16:9 parent. */
export function TheaterSeats({ farColor, nearColor }: { farColor: string; nearColor: string }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 90" style={StyleSheet.absoluteFill}>
      <SeatRow row={FAR_ROW} color={farColor} />
      <SeatRow row={NEAR_ROW} color={nearColor} />
    </Svg>
  );
}
