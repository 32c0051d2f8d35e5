// Only three.js's maths and geometry are used. Its CommonJS bundle is deprecated and slow to load.
export type { BufferGeometry } from 'three/src/core/BufferGeometry.js';
export { BoxGeometry } from 'three/src/geometries/BoxGeometry.js';
export { LatheGeometry } from 'three/src/geometries/LatheGeometry.js';
export { SphereGeometry } from 'three/src/geometries/SphereGeometry.js';
export { Box3 } from 'three/src/math/Box3.js';
export { Euler } from 'three/src/math/Euler.js';
export { Line3 } from 'three/src/math/Line3.js';
export { MathUtils } from 'three/src/math/MathUtils.js';
export { Matrix4 } from 'three/src/math/Matrix4.js';
export { Quaternion } from 'three/src/math/Quaternion.js';
export { Vector2 } from 'three/src/math/Vector2.js';
export { Vector3 } from 'three/src/math/Vector3.js';
