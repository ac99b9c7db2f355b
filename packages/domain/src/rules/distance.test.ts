import { expect, it } from 'vitest';
import { findNearestProject, getDistanceMeters } from './distance';

const POSITION = { lat: 48, lng: 9 };
const buildProject = (fields) => ({ lat: 48.001, lng: 9, radiusM: 300, status: 'active', ...fields });

it('measures Berlin to Munich as 504 km', () => {
  expect(getDistanceMeters({ lat: 52.52, lng: 13.405 }, { lat: 48.1372, lng: 11.5756 }) / 1000).toBeCloseTo(504, 0);
});

it('chooses the nearer of two projects', () => {
  const nearerProject = buildProject();

  expect(findNearestProject([buildProject({ lat: 48.002 }), nearerProject], POSITION).project).toBe(nearerProject);
});

it.each([{ radiusM: 100 }, { status: 'archived' }, { lat: null }])('ignores a project with %o', (fields) => {
  expect(findNearestProject([buildProject(fields)], POSITION)).toBeNull();
});
