import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);

/** @returns {import('axios').AxiosInstance} */
export const useApiClient = () => useServices().apiClient;

export const useAnalytics = () => useServices().analytics;
