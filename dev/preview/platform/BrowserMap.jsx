import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { fitCamera, getRegion, loadCountryRings, project, unproject } from './mapProjection';

const REPORT_DELAY_MS = 100;
const MAX_TAP_TRAVEL = 4;
const MIN_SCALE = 256;
const MAX_SCALE = 256 * 2 ** 20;
const GRID_SPACING = 64;
const GRID_COLOR = 'rgb(128 128 128 / 12%)';
const LIGHT_COLORS = { sea: '#d9e8f2', land: '#f4f2ec', border: '#c4bfd0' };
const DARK_COLORS = { sea: '#101a26', land: '#25212e', border: '#4a4459' };

let countryRingsPromise = null;

/**
 * Country outlines with the app's markers. Drag to pan, and use the wheel to zoom.
 *
 * @param {import('../../../src/platform').MapProps} props
 */
export function BrowserMap({ style, ...props }) {
  const [size, setSize] = useState(null);

  // A screen underneath another one has no size.
  function updateSize({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View onLayout={updateSize} style={style}>
      {size ? <MapSurface size={size} {...props} /> : null}
    </View>
  );
}

function MapSurface({
  ref,
  size,
  initialRegion,
  markers,
  isDark,
  isStatic = false,
  onRegionChange,
  onPress,
  accessibilityLabel,
}) {
  const [camera, setCamera] = useState(() => fitCamera(initialRegion, size));
  const travel = useRef(0);
  useImperativeHandle(ref, () => ({ moveTo: (region) => setCamera(fitCamera(region, size)) }));

  const reportRegion = useEffectEvent(() => onRegionChange?.(getRegion(camera, size)));
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), REPORT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  function getWorldPoint({ nativeEvent }) {
    return {
      x: camera.x + (nativeEvent.offsetX - size.width / 2) / camera.scale,
      y: camera.y + (nativeEvent.offsetY - size.height / 2) / camera.scale,
    };
  }

  function panCamera({ buttons, movementX, movementY }) {
    if (buttons > 0) {
      travel.current += Math.hypot(movementX, movementY);
      setCamera(({ x, y, scale }) => ({
        x: x - movementX / scale,
        y: y - movementY / scale,
        scale,
      }));
    }
  }

  function zoomCamera(event) {
    const scale = Math.min(
      Math.max(camera.scale * 2 ** (-event.deltaY / 200), MIN_SCALE),
      MAX_SCALE,
    );
    const focus = getWorldPoint(event);
    const ratio = camera.scale / scale;
    const [x, y] = ['x', 'y'].map((axis) => focus[axis] + (camera[axis] - focus[axis]) * ratio);
    setCamera({ x, y, scale });
  }

  return (
    <div
      className="stand-in-map"
      role="group"
      aria-label={accessibilityLabel}
      data-static={isStatic}
    >
      <Outlines
        camera={camera}
        size={size}
        colors={isDark ? DARK_COLORS : LIGHT_COLORS}
        onPointerDown={() => (travel.current = 0)}
        onPointerMove={panCamera}
        onWheel={zoomCamera}
        onClick={(event) =>
          travel.current <= MAX_TAP_TRAVEL && onPress?.(unproject(getWorldPoint(event)))
        }
      />
      {markers.map(({ key, coordinates, label, content, onPress: onPressMarker }) => {
        const { x, y } = toScreenPoint(project(coordinates), camera, size);
        const position = { left: x, top: y };
        return onPressMarker ? (
          <button key={key} aria-label={label} onClick={onPressMarker} style={position}>
            {content}
          </button>
        ) : (
          <span key={key} role="img" aria-label={label} style={position}>
            {content}
          </span>
        );
      })}
    </div>
  );
}

function toScreenPoint({ x, y }, camera, size) {
  return {
    x: (x - camera.x) * camera.scale + size.width / 2,
    y: (y - camera.y) * camera.scale + size.height / 2,
  };
}

/** Draws the borders of map tiles, so that a movement shows where no outline is in view. */
function drawGrid(context, camera, size) {
  const spacing = camera.scale / 2 ** Math.floor(Math.log2(camera.scale / GRID_SPACING));
  const origin = toScreenPoint({ x: 0, y: 0 }, camera, size);
  context.fillStyle = GRID_COLOR;
  for (let x = origin.x % spacing; x < size.width; x += spacing) {
    context.fillRect(x, 0, 1, size.height);
  }
  for (let y = origin.y % spacing; y < size.height; y += spacing) {
    context.fillRect(0, y, size.width, 1);
  }
}

function Outlines({ camera, size, colors, ...canvasProps }) {
  const canvasRef = useRef(null);
  const [rings, setRings] = useState([]);
  const { devicePixelRatio } = window;

  useEffect(() => {
    countryRingsPromise ??= loadCountryRings();
    countryRingsPromise.then(setRings, (error) => console.warn('load country outlines', error));
  }, []);

  useEffect(() => {
    const context = canvasRef.current.getContext('2d');
    context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
    context.fillStyle = colors.sea;
    context.fillRect(0, 0, size.width, size.height);
    context.fillStyle = colors.land;
    context.strokeStyle = colors.border;
    for (const ring of rings) {
      const points = ring.map((point) => toScreenPoint(point, camera, size));
      if (points.some(({ x }) => x > 0) && points.some(({ x }) => x < size.width)) {
        context.beginPath();
        points.forEach(({ x, y }) => context.lineTo(x, y));
        context.fill();
        context.stroke();
      }
    }
    drawGrid(context, camera, size);
  }, [rings, camera, size, colors, devicePixelRatio]);

  return (
    <canvas
      ref={canvasRef}
      width={size.width * devicePixelRatio}
      height={size.height * devicePixelRatio}
      {...canvasProps}
    />
  );
}
