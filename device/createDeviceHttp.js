import axios from 'axios';

/** The `http` adapter. Each provider client sets its own timeout. */
export const createDeviceHttp = () => axios.create();
