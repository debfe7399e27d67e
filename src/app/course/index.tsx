import type { ReactNode } from "react";
import CourseMapScreen from "@/src/lib/components/course/course-map-screen";

export default function CourseMapRoute(): ReactNode {
  return <CourseMapScreen />;
}
