import { useSelector } from 'react-redux';

export const useOnline = () => useSelector((state) => state.connection.online);
