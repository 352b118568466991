export * from '../../dev/fakeApi/records';
export * from './actions';
export { buildPickedFile, buildReturnLink } from './fakeServices';
export { setAppState, setNetworkConnected } from './phoneState';
export * from './renderApp';
