import { configure } from '@testing-library/react-native';

// A screen's first render also loads React Native's components, which can exceed the default 1 s.
configure({ asyncUtilTimeout: 10_000 });
