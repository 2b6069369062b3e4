import { markup } from '~/lib/markup';

/** The Lozana mark: a lotus whose centre petal is a drop. */
export function drawLogo(color: string) {
  return markup`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <path d="M50 13C59 26 66 37 66 48C66 59 59 67 50 67C41 67 34 59 34 48C34 37 41 26 50 13Z" fill="${color}"/>
    <path d="M8 43C16 43 23 45 29 49C29 61 36 70 47.5 72L47.5 84C25 83 10 67 8 43Z" fill="${color}" fill-opacity="0.72"/>
    <path d="M92 43C84 43 77 45 71 49C71 61 64 70 52.5 72L52.5 84C75 83 90 67 92 43Z" fill="${color}" fill-opacity="0.72"/>
  </svg>`;
}
