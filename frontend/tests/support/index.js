export * from '../../../dev/fakeApi/records';
export { buildPickedFile, buildReturnLink } from './fakeServices';
export * from './offlineCopy';
export { setAppState, setClock } from './phoneState';
export * from './queryStates';
export * from './renderApp';
export * from './screenActions';
