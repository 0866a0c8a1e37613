import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface OverlayLayer {
  id: string;
  label: string;
  content: ReactNode;
  /** Called for Android's back button, the Escape key and a press on the backdrop. */
  onClose: () => void;
}

export const useOverlayLayers = create<OverlayLayer[]>(() => []);

export function upsertLayer(layer: OverlayLayer): void {
  const layers = useOverlayLayers.getState();
  const isShown = layers.some(({ id }) => id === layer.id);
  useOverlayLayers.setState(
    isShown ? layers.map((other) => (other.id === layer.id ? layer : other)) : [...layers, layer],
    true,
  );
}

export function removeLayer(layerId: string): void {
  useOverlayLayers.setState((layers) => layers.filter(({ id }) => id !== layerId), true);
}
