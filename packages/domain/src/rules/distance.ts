import type { Project } from '../schemas/projects';

const EARTH_RADIUS_METERS = 6_371_000;

export interface Position {
  lat: number;
  lng: number;
}

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Haversine distance. */
export function getDistanceMeters(start: Position, end: Position): number {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) * Math.cos(toRadians(end.lat)) * Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the nearest active project whose radius contains the position. */
export function findNearestProject<P extends Pick<Project, 'lat' | 'lng' | 'radiusM' | 'status'>>(
  projects: P[],
  position: Position,
): { project: P; distanceMeters: number } | null {
  let nearest: { project: P; distanceMeters: number } | null = null;
  for (const project of projects) {
    if (project.status !== 'active' || project.lat === null || project.lng === null) continue;
    const distanceMeters = getDistanceMeters(position, { lat: project.lat, lng: project.lng });
    if (distanceMeters <= project.radiusM && distanceMeters < (nearest?.distanceMeters ?? Infinity)) {
      nearest = { project, distanceMeters };
    }
  }
  return nearest;
}
