import type {
  DayPickerProps,
  PinMapProps,
  PlateViewfinderProps,
} from '@device/types';
import {
  useImperativeHandle,
  type CSSProperties,
  type MouseEvent,
  type ReactNode,
} from 'react';

export function BrowserDayPicker({
  value,
  min,
  max,
  labels,
  onClose,
}: DayPickerProps): ReactNode {
  return (
    <form action={form => onClose(String(form.get('day')))}>
      <input
        required
        autoFocus
        type="date"
        name="day"
        defaultValue={value}
        min={min}
        max={max}
      />
      <button type="submit">{labels.confirm}</button>
      <button type="button" onClick={() => onClose(null)}>
        {labels.cancel}
      </button>
    </form>
  );
}

export function TypedViewfinder({ ref }: PlateViewfinderProps): ReactNode {
  useImperativeHandle(ref, () => ({
    readText: async () =>
      prompt('What the camera reads', 'KDT 4OF COLOMBIA') ?? '',
  }));
  return <div style={styles.viewfinder} />;
}

/** Pins on a plain grid, placed to scale. */
export function SketchMap({
  pins,
  center,
  selectedId,
  onPressPin,
  onPressMap,
}: PinMapProps): ReactNode {
  const points = pins.length > 0 ? pins : [center];
  const lats = points.map(point => point.lat);
  const lons = points.map(point => point.lon);
  const margin = 0.01 + (Math.max(...lats) - Math.min(...lats)) / 4;
  const [north, west] = [
    Math.max(...lats) + margin,
    Math.min(...lons) - margin,
  ];
  const [height, width] = [
    north - Math.min(...lats) + margin,
    Math.max(...lons) + margin - west,
  ];

  function pressMap({ nativeEvent, currentTarget, target }: MouseEvent): void {
    if (target === currentTarget) {
      onPressMap?.({
        lat:
          north - (height * nativeEvent.offsetY) / currentTarget.clientHeight,
        lon: west + (width * nativeEvent.offsetX) / currentTarget.clientWidth,
      });
    }
  }

  return (
    <div style={styles.map} onClick={pressMap}>
      {pins.map(({ id, title, lat, lon }) => (
        <button
          key={id}
          title={title}
          onClick={() => onPressPin?.(id)}
          style={{
            ...styles.pin,
            ...(id === selectedId && styles.selectedPin),
            top: `${(100 * (north - lat)) / height}%`,
            left: `${(100 * (lon - west)) / width}%`,
          }}
        />
      ))}
    </div>
  );
}

const styles = {
  viewfinder: { position: 'absolute', inset: 0, background: '#334155' },
  map: {
    position: 'absolute',
    inset: 0,
    background:
      'conic-gradient(from 90deg at 3px 3px, #e3eadf 90deg, #fff 0) 0 0 / 56px 56px',
  },
  pin: {
    position: 'absolute',
    width: 28,
    height: 28,
    border: '2px solid #fff',
    borderRadius: '50% 50% 50% 0',
    background: '#dc2626',
    transform: 'translate(-50%, -120%) rotate(-45deg)',
  },
  selectedPin: { background: '#f5a623' },
} satisfies Record<string, CSSProperties>;
