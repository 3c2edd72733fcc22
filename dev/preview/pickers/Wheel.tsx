import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';

const ROW_HEIGHT = 34;
const VISIBLE_ROW_COUNT = 5;
const MARGIN = (ROW_HEIGHT * (VISIBLE_ROW_COUNT - 1)) / 2;

/** Wheels side by side, over the band that marks their selection. */
export function WheelGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <div
      style={{ position: 'relative', display: 'flex', justifyContent: 'center', margin: '0 14px' }}
    >
      <div
        style={{
          position: 'absolute',
          inset: `${MARGIN}px 0`,
          borderRadius: 10,
          background: 'rgb(var(--muted))',
        }}
      />
      {children}
    </div>
  );
}

interface WheelProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function Wheel({ label, options, selectedIndex, onSelect }: WheelProps): ReactElement {
  const list = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    list.current?.scrollTo({ top: selectedIndex * ROW_HEIGHT });
  }, [selectedIndex]);

  return (
    <div
      ref={list}
      role="listbox"
      aria-label={label}
      style={{
        position: 'relative',
        width: 68,
        height: ROW_HEIGHT * VISIBLE_ROW_COUNT,
        padding: `${MARGIN}px 0`,
        overflowY: 'scroll',
        overscrollBehavior: 'contain',
        scrollSnapType: 'y mandatory',
        maskImage: 'linear-gradient(transparent, black 40%, black 60%, transparent)',
      }}
      onScrollEnd={({ currentTarget }) => {
        const index = Math.round(currentTarget.scrollTop / ROW_HEIGHT);
        if (index !== selectedIndex) onSelect(index);
      }}
    >
      {options.map((option, index) => (
        <div
          key={option}
          role="option"
          aria-selected={index === selectedIndex}
          style={{
            fontSize: 21,
            fontVariantNumeric: 'tabular-nums',
            lineHeight: `${ROW_HEIGHT}px`,
            textAlign: 'center',
            scrollSnapAlign: 'center',
            cursor: 'pointer',
            color: `rgb(var(--${index === selectedIndex ? 'foreground' : 'muted-foreground'}))`,
          }}
          onClick={() => onSelect(index)}
        >
          {option}
        </div>
      ))}
    </div>
  );
}
