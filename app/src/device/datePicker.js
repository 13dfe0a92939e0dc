export {
  default as DateTimePicker,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
