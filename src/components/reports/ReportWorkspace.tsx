import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {getResendValues, type ReportType} from '../../domain/reportForm';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useReportJobs} from '../../queries/reports';
import {ScrollContent} from '../layout';
import {ReportForm} from './ReportForm';
import {ReportJobList} from './ReportJobList';
import {ReportJobSheet} from './ReportJobSheet';
import {useReportForm} from './useReportForm';

type Props = {types: ReportType[]; defaultType: ReportType};

/** The form with the recent jobs below it, or beside it in the wide layout. */
export function ReportWorkspace({types, defaultType}: Props) {
  const isWide = useIsWideLayout();
  const form = useReportForm(defaultType);
  const jobs = useReportJobs();
  const formScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [selectedJobId, setSelectedJobId] = useState<string>();
  const jobList = <ReportJobList jobs={jobs} onSelect={setSelectedJobId} />;

  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <ScrollContent ref={formScrollRef} onRefresh={jobs.refetch}>
          <ReportForm form={form} types={types} />
          {!isWide && jobList}
        </ScrollContent>
      </View>
      {isWide && (
        <View style={styles.column}>
          <ScrollContent onRefresh={jobs.refetch}>{jobList}</ScrollContent>
        </View>
      )}
      <ReportJobSheet
        job={jobs.data?.find(job => job.id === selectedJobId)}
        permittedTypes={types}
        onClose={() => setSelectedJobId(undefined)}
        onEdit={job => {
          form.reset(getResendValues(job), {keepDefaultValues: true});
          setSelectedJobId(undefined);
          formScrollRef.current?.scrollTo({y: 0});
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  column: {flex: 1},
});
