import type { Schemas } from '../api.js';
import { html, type Html } from './html.js';

const DEFAULT_CLUB_COLOR = '#56657a';
const SHIELD_PATH = 'M17 1 33 5v15c0 9-7 15-16 18C8 35 1 29 1 20V5z';

function isLightColor(color: string): boolean {
  const value = parseInt(color.slice(1), 16);
  return 0.299 * (value >> 16) + 0.587 * ((value >> 8) & 0xff) + 0.114 * (value & 0xff) > 150;
}

export function renderShield(club: Schemas['Club'], size: 'small' | 'large'): Html {
  const color = club.primaryColor ?? DEFAULT_CLUB_COLOR;
  const isLarge = size === 'large';
  return html`<svg class="shield ${size}" viewBox="0 0 34 39" aria-hidden="true">
    <path d="${SHIELD_PATH}" fill="${color}" stroke="#888" stroke-opacity=".5" />
    <text
      x="17"
      y="${isLarge ? 22.5 : 25}"
      font-size="${isLarge ? 10 : 18}"
      font-weight="700"
      text-anchor="middle"
      fill="${isLightColor(color) ? '#14181c' : '#fff'}"
    >
      ${isLarge ? club.abbreviation : [...club.shortName][0]}
    </text>
  </svg>`;
}

function renderFloodlight(x: number, beamPoints: string): Html {
  return html`<circle cx="${x}" cy="70" r="44" fill="url(#glow)" />
    <polygon points="${beamPoints}" fill="url(#beam)" />
    <rect x="${x - 1.5}" y="74" width="3" height="42" fill="#0b0f14" />
    <rect x="${x - 13}" y="63" width="26" height="14" rx="3" fill="#fff" />`;
}

/** A floodlit pitch, with the sky and seats in the home club's colour. */
export function renderStadiumIllustration(clubColor?: string | null): Html {
  const color = clubColor ?? DEFAULT_CLUB_COLOR;
  return html`<svg viewBox="0 0 390 220" preserveAspectRatio="xMidYMid slice" aria-hidden="true">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${color}" stop-opacity="0" />
      <stop offset="1" stop-color="${color}" stop-opacity=".6" />
    </linearGradient>
    <linearGradient id="beam" x2="0" y2="1">
      <stop stop-color="#fff" stop-opacity=".35" />
      <stop offset="1" stop-color="#fff" stop-opacity="0" />
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="#fff" stop-opacity=".6" />
      <stop offset="1" stop-color="#fff" stop-opacity="0" />
    </radialGradient>
    <rect width="390" height="130" fill="url(#sky)" />
    <path d="M0 122q195-28 390 0v98H0z" fill="#0d1420" />
    <path
      d="M0 131q195-28 390 0M0 141q195-28 390 0M0 151q195-28 390 0"
      fill="none"
      stroke="${color}"
      stroke-width="6"
      stroke-dasharray="3.5 2"
    />
    <path d="M72 152h246l72 48v20H0v-20z" fill="#1a7d3e" />
    <path
      d="M103 152h31l-50 68H28zM164 152h31v68h-56zM226 152h30l50 68h-55zM287 152h31l72 48v20h-28z"
      fill="#fff"
      fill-opacity=".05"
    />
    <g fill="none" stroke="#fff" stroke-opacity=".6" stroke-width="1.2">
      <path d="M80 156h230l80 58H0zM195 156v58M63 168h44l-30 32H19M327 168h-44l30 32h58" />
      <ellipse cx="195" cy="183" rx="38" ry="14" />
    </g>
    ${renderFloodlight(92, '80,77 104,77 260,210 40,210')}
    ${renderFloodlight(298, '286,77 310,77 350,210 130,210')}
  </svg>`;
}
